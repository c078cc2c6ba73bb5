import {
  ProtocolError,
  ProtocolErrorCode,
  type CallToolResult,
  type Tool,
  type ToolAnnotations,
} from '@modelcontextprotocol/server';
import { z } from 'zod/v4';

import { UserFacingError } from '@/domain/errors';
import type { OperationContext } from '@/operations/operation-context';

const MAX_REPORTED_ISSUE_COUNT = 10;
const UNEXPECTED_FAILURE_MESSAGE =
  'Stacktally could not complete the call. Try again, and if it fails again ask the user to check the app.';

export const READ_ONLY: ToolAnnotations = { readOnlyHint: true };

/** A valid call that cannot be done. `message` tells the model what to do instead. */
export class ToolError extends UserFacingError {}

interface ToolDefinition<Input extends z.ZodType, Output extends z.ZodObject> {
  name: string;
  title: string;
  description: string;
  annotations: ToolAnnotations;
  inputSchema: Input;
  /** Also an allowlist: a field that it does not name is removed from the result. */
  outputSchema: Output;
  run(context: OperationContext, input: z.output<Input>): Promise<z.input<Output>>;
}

export interface McpTool {
  name: string;
  describeTool(): Tool;
  /** Throws a -32602 `ProtocolError` when `toolArguments` do not match the input schema. */
  callTool(context: OperationContext, toolArguments: unknown): Promise<CallToolResult>;
}

/** Zod's messages name fields and limits, and never repeat a submitted value. */
function createInvalidParamsError({ issues }: z.ZodError): ProtocolError {
  const descriptions = issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => `${z.core.toDotPath(path) || 'arguments'}: ${message}`);
  return new ProtocolError(
    ProtocolErrorCode.InvalidParams,
    `Invalid input. ${descriptions.join('; ')}`,
  );
}

function convertToJsonSchema(schema: z.ZodType, io: 'input' | 'output'): Tool['inputSchema'] {
  // Without `$schema`, MCP's default dialect applies, and clients that only know draft 7 accept it.
  const { $schema: _dialect, ...jsonSchema } = z.toJSONSchema(schema, { io });
  return jsonSchema as Tool['inputSchema'];
}

export function defineTool<Input extends z.ZodType, Output extends z.ZodObject>({
  inputSchema,
  outputSchema,
  annotations,
  run,
  ...metadata
}: ToolDefinition<Input, Output>): McpTool {
  return {
    name: metadata.name,

    describeTool: () => ({
      ...metadata,
      annotations: { ...annotations, openWorldHint: false },
      inputSchema: convertToJsonSchema(inputSchema, 'input'),
      outputSchema: convertToJsonSchema(outputSchema, 'output'),
    }),

    async callTool(context, toolArguments) {
      const input = inputSchema.safeParse(toolArguments ?? {});
      if (!input.success) throw createInvalidParamsError(input.error);
      try {
        const structuredContent = outputSchema.parse(await run(context, input.data));
        return {
          content: [{ type: 'text', text: JSON.stringify(structuredContent) }],
          structuredContent,
        };
      } catch (error) {
        // Any other message could quote stored data.
        const text = error instanceof UserFacingError ? error.message : UNEXPECTED_FAILURE_MESSAGE;
        return { content: [{ type: 'text', text }], isError: true };
      }
    },
  };
}
