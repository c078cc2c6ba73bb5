import { MCP_TOOLS } from '@/mcp/tools/mcp-tools';

import { createTestContext } from '../create-test-context';
import { createTestStack } from '../create-test-stack';

/** Creates a Pro device with the project Acme (Vercel, production, general), and calls its tools. */
export async function createToolContext() {
  const context = await createTestContext({ isPro: true });
  const stack = await createTestStack(context.database);

  /** Resolves to the structured result, and rejects with the text of an `isError` result. */
  async function callTool(name: string, toolArguments: object = {}) {
    const tool = MCP_TOOLS.find((candidate) => candidate.name === name);
    if (!tool) throw new Error(`No tool is named ${name}`);
    const { isError, content, structuredContent } = await tool.callTool(context, toolArguments);
    if (!isError) return structuredContent;
    throw new Error(
      `isError: ${content.map((block) => ('text' in block ? block.text : '')).join('')}`,
    );
  }

  return { ...context, ...stack, callTool };
}
