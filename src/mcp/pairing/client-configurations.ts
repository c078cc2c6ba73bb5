import { formatAddress, type ServerAddress } from '../http/http-server';

export function formatPairingCommand(address: ServerAddress, pairingToken: string): string {
  const url = `http://${formatAddress(address)}/pair`;
  return `curl ${url} -H 'Authorization: Bearer ${pairingToken}' -d '{"label":"My laptop"}'`;
}

/** Commands and TOML use single quotes, so they can be copied out of JSON without unescaping. */
export function createClientConfigurations(url: string, clientToken: string) {
  const authorization = `Bearer ${clientToken}`;
  const headers = { Authorization: authorization };
  const remoteArguments = ['--allow-http', '--transport', 'http-only'];
  return {
    claudeCode: {
      command: `claude mcp add --transport http --scope user stacktally ${url} --header 'Authorization: ${authorization}'`,
    },
    cursor: {
      file: '~/.cursor/mcp.json',
      content: { mcpServers: { stacktally: { url, headers } } },
    },
    vsCode: {
      file: 'mcp.json (run "MCP: Open User Configuration")',
      content: { servers: { stacktally: { type: 'http', url, headers } } },
    },
    codex: {
      file: '~/.codex/config.toml',
      content: [
        '[mcp_servers.stacktally]',
        `url = '${url}'`,
        `http_headers = { Authorization = '${authorization}' }`,
      ].join('\n'),
    },
    mcpRemote: {
      file: 'The configuration of a stdio-only client, such as claude_desktop_config.json',
      content: {
        mcpServers: {
          stacktally: {
            command: 'npx',
            // Some clients split an argument at its spaces, so the value is in the environment.
            args: [
              '-y',
              'mcp-remote',
              url,
              ...remoteArguments,
              '--header',
              'Authorization:${AUTH_HEADER}',
            ],
            env: { AUTH_HEADER: authorization },
          },
        },
      },
    },
  };
}
