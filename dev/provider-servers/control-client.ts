import type { Control } from '@/dev/provider-servers/control';

type Command<Name extends keyof Control> = (
  input: Parameters<Control[Name]>[0],
) => Promise<ReturnType<Control[Name]>>;

export type ControlClient = { [Name in keyof Control]: Command<Name> };

/** Calls the control API of the fake provider servers at `providersUrl`. */
export function createControlClient(providersUrl: string): ControlClient {
  function createCommand<Name extends keyof Control>(name: Name): Command<Name> {
    return async (input) => {
      const response = await fetch(`${providersUrl}/control/${name}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(input),
      });
      if (!response.ok) {
        throw new Error(`Control command ${name} failed: ${await response.text()}`);
      }
      return response.json();
    };
  }

  return {
    issueTokens: createCommand('issueTokens'),
    expireTokens: createCommand('expireTokens'),
    revokeTokens: createCommand('revokeTokens'),
    listFiles: createCommand('listFiles'),
    createFile: createCommand('createFile'),
    deleteFile: createCommand('deleteFile'),
    setAccess: createCommand('setAccess'),
    renameSheet: createCommand('renameSheet'),
    deleteSheet: createCommand('deleteSheet'),
    readCells: createCommand('readCells'),
    readStoredCells: createCommand('readStoredCells'),
    setCell: createCommand('setCell'),
    insertRow: createCommand('insertRow'),
    deleteRow: createCommand('deleteRow'),
    sortRows: createCommand('sortRows'),
    injectFault: createCommand('injectFault'),
    clearFaults: createCommand('clearFaults'),
    listRequests: createCommand('listRequests'),
    clearRequests: createCommand('clearRequests'),
  };
}
