import type * as z from 'zod';

/** The contract of one server use case. The server parses every request with `inputSchema`. */
export interface Operation<Schema extends z.ZodType = z.ZodType, Output = unknown> {
  name: string;
  inputSchema: Schema;
  /** Carries the reply's type for the compiler. It has no value at run time. */
  outputType?: Output;
}

export type OperationInput<Contract extends Operation> = z.input<Contract['inputSchema']>;

/** Usage: `defineOperation<Reply>()('saveItem', schema)`. The second call infers the schema. */
export function defineOperation<Output>() {
  return <Schema extends z.ZodType>(
    name: string,
    inputSchema: Schema,
  ): Operation<Schema, Output> => ({ name, inputSchema });
}
