import { addVariablesTool } from './add-variables';
import { attachServiceTool } from './attach-service';
import { createProjectTool } from './create-project';
import type { McpTool } from './define-tool';
import { getProjectTool } from './get-project';
import { getSpendSummaryTool } from './get-spend-summary';
import { listCredentialsTool } from './list-credentials';
import { listProjectsTool } from './list-projects';
import { logCostTool } from './log-cost';
import { searchTool } from './search';
import { updateProjectTool } from './update-project';

export const MCP_TOOLS: readonly McpTool[] = [
  listProjectsTool,
  getProjectTool,
  createProjectTool,
  updateProjectTool,
  attachServiceTool,
  addVariablesTool,
  logCostTool,
  getSpendSummaryTool,
  searchTool,
  listCredentialsTool,
];
