// The Firestore SDK captures a stack for each request, and Jest source-maps up to 100 of its frames.
Error.stackTraceLimit = 10;
