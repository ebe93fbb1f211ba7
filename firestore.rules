rules_version = '2';

// Devices read and write vault data through the callOperation function, which checks roles,
// versions and plan limits. Whatever this file does not name is denied to every client.
service cloud.firestore {
  match /databases/{database}/documents {
    // Anyone with the public API key can open a password or anonymous session, so neither counts.
    function isUser(userId) {
      return request.auth != null
        && request.auth.token.firebase.sign_in_provider == 'custom'
        && request.auth.uid == userId;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isDisplayName(value) {
      return value is string && value.trim().size() > 0 && value.size() <= 80;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && resource.data.deleted_at == null
        && changesOnly(['display_name'])
        && isDisplayName(request.resource.data.display_name);
    }

    match /syncSignals/{userId} {
      allow get: if isUser(userId);
    }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.user_id);
      allow update: if isUser(resource.data.user_id)
        && changesOnly(['read'])
        && request.resource.data.read is bool;
    }
  }
}
