import type { Project, ProjectConfiguration } from '@/engine/configuration';
import { API_TIMEOUT_MS, requestApi } from '@/services/api/request-api';
import type { PlatformServices } from '@/services/widget-services';

const NOT_MODIFIED = 304;

function getEntityTag(project: Project): string {
  return `"${project.revision}"`;
}

export async function fetchProjects(services: PlatformServices): Promise<Project[]> {
  const response = await requestApi<Project[]>(services, { url: '/projects' });
  return response.data;
}

/** Resolves to `cachedProject` itself when the server has the same revision. */
export async function fetchProject(
  services: PlatformServices,
  projectId: string,
  cachedProject: Project | null,
  timeoutMs = API_TIMEOUT_MS,
): Promise<Project> {
  const response = await requestApi<Project>(services, {
    url: `/projects/${projectId}`,
    headers: cachedProject === null ? {} : { 'If-None-Match': getEntityTag(cachedProject) },
    timeout: timeoutMs,
    validateStatus: (status) => status === 200 || status === NOT_MODIFIED,
  });
  return response.status === NOT_MODIFIED && cachedProject !== null ? cachedProject : response.data;
}

export async function createProject(
  services: PlatformServices,
  projectId: string,
  configuration: ProjectConfiguration,
): Promise<Project> {
  const response = await requestApi<Project>(services, {
    method: 'PUT',
    url: `/projects/${projectId}`,
    headers: { 'If-None-Match': '*' },
    data: configuration,
  });
  return response.data;
}

/** Rejects with status 412 when `project` is not the server's latest revision. */
export async function updateProject(
  services: PlatformServices,
  project: Project,
  configuration: ProjectConfiguration,
): Promise<Project> {
  const response = await requestApi<Project>(services, {
    method: 'PUT',
    url: `/projects/${project.id}`,
    headers: { 'If-Match': getEntityTag(project) },
    data: configuration,
  });
  return response.data;
}

export async function deleteProject(services: PlatformServices, projectId: string): Promise<void> {
  await requestApi(services, { method: 'DELETE', url: `/projects/${projectId}` });
}
