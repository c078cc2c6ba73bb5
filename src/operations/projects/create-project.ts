import { createEnvironment } from '@/db/repositories/environments';
import { attachServices } from '@/db/repositories/project-services';
import { insertProject, listProjects } from '@/db/repositories/projects';
import { assertUniqueName } from '@/db/repositories/unique-name';
import type { SqlExecutor } from '@/db/sql-executor';
import { findProjectTemplate } from '@/domain/catalog/project-templates';
import { NotFoundError } from '@/domain/errors';
import type { Project, ProjectInput } from '@/domain/records/project';

const INITIAL_ENVIRONMENT_NAMES = ['production', 'staging'];

/** Saves a project with its first environments and the services of `input.templateId`. */
export function createProject(executor: SqlExecutor, input: ProjectInput): Promise<Project> {
  return executor.transaction(async (transaction) => {
    const template = input.templateId ? findProjectTemplate(input.templateId) : null;
    if (template === undefined) throw new NotFoundError('template');

    // Checked before the free limit, so that the paywall never opens for a save that must fail.
    assertUniqueName({ name: input.name.trim() }, await listProjects(transaction));

    const category = input.category ?? template?.projectCategory;
    const project = await insertProject(transaction, { ...input, category });
    for (const name of INITIAL_ENVIRONMENT_NAMES) {
      await createEnvironment(transaction, { projectId: project.id, name });
    }
    if (template) await attachServices(transaction, project.id, template.serviceIds);
    return project;
  });
}
