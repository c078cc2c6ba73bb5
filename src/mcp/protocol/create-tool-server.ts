import { ProtocolError, ProtocolErrorCode, Server } from '@modelcontextprotocol/server';

import type { OperationContext } from '@/operations/operation-context';
import { APP_VERSION } from '@/platform/app-version';

import { MCP_TOOLS } from '../tools/mcp-tools';

const SERVER_INFO = { name: 'stacktally', title: 'Stacktally', version: APP_VERSION };
const INSTRUCTIONS = [
  'Stacktally is the notebook on the user’s phone that records each software project’s services, environment variables, credentials and costs.',
  'Refer to projects, services and environments by name. list_projects and get_project show what exists.',
  'No tool returns the value of a variable or credential, and no tool deletes a record.',
].join(' ');

/** Uses the low-level `Server`, because `McpServer` reports invalid input as `isError`, not -32602. */
export function createToolServer(context: OperationContext): Server {
  const server = new Server(SERVER_INFO, {
    capabilities: { tools: {} },
    instructions: INSTRUCTIONS,
  });

  server.setRequestHandler('tools/list', () => ({
    tools: MCP_TOOLS.map((tool) => tool.describeTool()),
  }));

  server.setRequestHandler('tools/call', ({ params }) => {
    const tool = MCP_TOOLS.find(({ name }) => name === params.name);
    if (tool) return tool.callTool(context, params.arguments);
    const toolNames = MCP_TOOLS.map(({ name }) => name).join(', ');
    throw new ProtocolError(
      ProtocolErrorCode.InvalidParams,
      `Unknown tool name. Use one of: ${toolNames}.`,
    );
  });

  return server;
}
