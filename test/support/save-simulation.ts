import { randomUUID } from 'node:crypto';

import type { Project, Widget } from '@/engine/configuration';
import { readAccount, SESSION_TOKEN_KEY } from '@/services/account/session';
import { startSession } from '@/services/account/session-lifecycle';
import { createSession } from '@/services/api/accounts';
import { ApiError } from '@/services/api/api-error';
import { fetchProject, fetchProjects } from '@/services/api/projects';
import { loadProjects } from '@/services/projects/load-projects';
import { getConfiguration, type ProjectOperation } from '@/services/projects/project-operations';
import { pullProjects } from '@/services/projects/pull-projects';
import { discardSave, keepLocalVersion } from '@/services/projects/replay-saves';
import { enqueueSave } from '@/services/projects/save-queue';
import { StorageError } from '@/services/storage/stored-file';
import { createProject, createWidget } from '@/test/factories/configuration';
import {
  createCollaborator,
  createDevice,
  createOwner,
  type Device,
  dropRequest,
  dropWriteResponse,
  forwardRequest,
  type Interceptor,
  refuseWrites,
} from '@/test/support/project-devices';

/** Like the server, it answers a repeated creation with 412 before it checks the plan. */
function refuseBeyondPlan({ api }: Device): Interceptor {
  return async (request, forward) => {
    const { url, headers } = request;
    const isRepeatedCreation =
      headers.get('If-None-Match') === '*' && (await api.request(url, { headers })).ok;
    return isRepeatedCreation ? forward() : refuseWrites(402, 'premium_required')(request, forward);
  };
}

const NETWORK_CONDITIONS = {
  online: forwardRequest,
  offline: dropRequest,
  losesWriteResponses: dropWriteResponse,
  rateLimited: refuseWrites(429, 'rate_limited'),
  serverError: refuseWrites(500, 'internal_error'),
  unavailable: refuseWrites(503, 'service_unavailable'),
};

type NetworkCondition = keyof typeof NETWORK_CONDITIONS | 'premiumRequired';

type UserStep =
  | { type: 'editWidget'; widgetIndex: number }
  | { type: 'addWidget' | 'deleteWidget' | 'createProject' | 'changeSetting' }
  | { type: 'keepLocalVersion' | 'keepServerVersion' };

type SystemStep =
  | { type: 'replay'; condition: NetworkCondition; crashIndex: number | null }
  | { type: 'pull' | 'expireSession' | 'signIn' | 'signInOtherUser' };

export type SaveStep = (UserStep | SystemStep) & { deviceIndex: number };

/** Each device changes its own setting, because the later change to one setting wins by design. */
const SETTING_KEYS = ['name', 'templateKey'] as const;

/** Each save appends its id to the widget's name, so a name lists the saves that it includes. */
function listSaveIds(widget: Widget | null) {
  return widget?.name.split(' ') ?? [];
}

function rethrowUnexpectedError(error: unknown) {
  if (!(error instanceof ApiError || error instanceof StorageError)) {
    throw error;
  }
}

/** Ends the replay just before its file change number `crashIndex`, as a killed process would. */
async function replayUntilCrash(device: Device, crashIndex: number | null) {
  const { fileStorage } = device.services;
  const { writeFile, deleteFile } = fileStorage;
  let changeIndex = -1;
  async function countChange(name: string) {
    changeIndex += 1;
    if (changeIndex === crashIndex) {
      throw new StorageError(name, 'The process was killed');
    }
  }
  fileStorage.writeFile = (name, content) => countChange(name).then(() => writeFile(name, content));
  fileStorage.deleteFile = (name) => countChange(name).then(() => deleteFile(name));
  await device.replayQueue().catch(rethrowUnexpectedError);
  Object.assign(fileStorage, { writeFile, deleteFile });
}

async function listConflicts(device: Device) {
  return (await device.readQueue()).flatMap((save) =>
    save.operation.type === 'saveWidget' && save.blocker?.reason === 'conflict'
      ? { save, localWidget: save.operation.widget, serverWidget: save.blocker.serverWidget }
      : [],
  );
}

async function isSignedIn({ services, session }: Device) {
  const account = await readAccount(services);
  return account?.user.id === session.user.id && !account.isSessionExpired;
}

/** An owner and an editor of one project, each with a device, on the in-memory API. */
export async function createSaveSimulation() {
  const owner = await createOwner();
  const devices = [owner, await createCollaborator(owner, 'editor')];
  const deletableWidgetId = owner.widgets[1].id;
  /** The acknowledged widget saves that no user has chosen to drop. */
  let expectedSaves: { saveId: string; widgetId: string; device: Device }[] = [];
  const expectedSettings: Partial<Project> = {};
  let isDeletionExpected = false;
  let wasWidgetDeleted = false;
  let saveCount = 0;

  async function resolveConflict(device: Device, keepsLocalVersion: boolean) {
    const [conflict] = await listConflicts(device);
    if (conflict === undefined) {
      return;
    }
    const { save, localWidget, serverWidget } = conflict;
    await (keepsLocalVersion ? keepLocalVersion : discardSave)(device.services, save);
    const keptIds = listSaveIds(keepsLocalVersion ? localWidget : serverWidget);
    const rejectedIds = listSaveIds(keepsLocalVersion ? serverWidget : localWidget);
    expectedSaves = expectedSaves.filter(
      ({ saveId }) => keptIds.includes(saveId) || !rejectedIds.includes(saveId),
    );
    if (keepsLocalVersion && serverWidget === null) {
      isDeletionExpected = false;
    }
  }

  async function runUserStep(device: Device, step: UserStep) {
    const { services, session } = device;
    saveCount += 1;
    const saveId = `save-${saveCount}`;
    const newWidget = createWidget({ name: saveId });
    async function saveWidget(projectId: string, widgetId: string, operation: ProjectOperation) {
      await enqueueSave(services, { userId: session.user.id, projectId, operation });
      expectedSaves.push({ saveId, widgetId, device });
    }

    switch (step.type) {
      case 'editWidget': {
        const choices = (await loadProjects(services))
          .flatMap(({ id, widgets }) => widgets.map((baseWidget) => ({ id, baseWidget })))
          .sort((first, second) => (first.baseWidget.name < second.baseWidget.name ? -1 : 1));
        if (choices.length === 0) {
          return;
        }
        const { id, baseWidget } = choices[step.widgetIndex % choices.length];
        const widget = { ...baseWidget, name: `${baseWidget.name} ${saveId}` };
        return saveWidget(id, widget.id, { type: 'saveWidget', widget, baseWidget });
      }
      case 'addWidget': {
        const operation = { type: 'saveWidget', widget: newWidget, baseWidget: null } as const;
        return saveWidget(device.projectId, newWidget.id, operation);
      }
      case 'createProject': {
        const configuration = getConfiguration(createProject({ widgets: [newWidget] }));
        return saveWidget(randomUUID(), newWidget.id, { type: 'createProject', configuration });
      }
      case 'deleteWidget':
        if (wasWidgetDeleted) {
          return;
        }
        wasWidgetDeleted = true;
        isDeletionExpected = true;
        return device.enqueue({ type: 'deleteWidget', widgetId: deletableWidgetId });
      case 'changeSetting': {
        const settings = { [SETTING_KEYS[devices.indexOf(device)]]: saveId };
        Object.assign(expectedSettings, settings);
        return device.enqueue({ type: 'updateSettings', settings });
      }
      default:
        return resolveConflict(device, step.type === 'keepLocalVersion');
    }
  }

  async function runStep(step: SaveStep) {
    const device = devices[step.deviceIndex];
    const { services, network } = device;
    switch (step.type) {
      case 'replay':
        network.intercept =
          step.condition === 'premiumRequired'
            ? refuseBeyondPlan(device)
            : NETWORK_CONDITIONS[step.condition];
        await replayUntilCrash(device, step.crashIndex);
        network.intercept = forwardRequest;
        return;
      case 'pull':
        return pullProjects(services).catch(rethrowUnexpectedError);
      case 'expireSession':
        return services.secureStorage.setItem(SESSION_TOKEN_KEY, 'expired-token');
      case 'signIn':
        return startSession(
          services,
          await createSession(services, device.credentials),
          randomUUID(),
        );
      case 'signInOtherUser':
        return startSession(services, (await createDevice(owner.api)).session, randomUUID());
      default:
        return (await isSignedIn(device)) && runUserStep(device, step);
    }
  }

  /** Ends the faults, so that both devices send what they still can. */
  async function recoverDevices() {
    for (const [deviceIndex, device] of devices.entries()) {
      await runStep({ type: 'signIn', deviceIndex });
      await device.replayQueue();
    }
  }

  /** Resolves to the saves that are neither on the server nor in a conflict on their device. */
  async function findLostSaves() {
    const lostSaves: string[] = [];
    for (const device of devices) {
      const serverWidgets = (await fetchProjects(device.services)).flatMap(
        ({ widgets }) => widgets,
      );
      const localWidgets = (await listConflicts(device)).map(({ localWidget }) => localWidget);
      const foundIds = [...serverWidgets, ...localWidgets].flatMap(listSaveIds);
      const missingSaves = expectedSaves
        .filter((save) => save.device === device && !foundIds.includes(save.saveId))
        .filter(({ widgetId }) => !wasWidgetDeleted || widgetId !== deletableWidgetId);
      lostSaves.push(...missingSaves.map(({ saveId }) => saveId));
    }
    const project = await fetchProject(owner.services, owner.projectId, null);
    if (isDeletionExpected && project.widgets.some(({ id }) => id === deletableWidgetId)) {
      lostSaves.push('deleteWidget');
    }
    const lostSettings = SETTING_KEYS.filter(
      (key) => key in expectedSettings && project[key] !== expectedSettings[key],
    );
    return [...lostSaves, ...lostSettings];
  }

  return { runStep, recoverDevices, findLostSaves };
}
