import { storeUser } from '@/services/account/session-lifecycle';
import { createPurchase } from '@/services/api/accounts';
import { pullProjects } from '@/services/projects/pull-projects';
import { createOwner, type Device, dropRequest } from '@/test/support/project-devices';

export const RECEIPT = 'fake-receipt:lifetime:1';

export async function createPremiumOwner() {
  const owner = await createOwner();
  await storeUser(owner.services, await createPurchase(owner.services, RECEIPT));
  await pullProjects(owner.services);
  return owner;
}

/** `route` is matched against "METHOD url". */
export function interceptRoute(
  { network }: Device,
  route: RegExp,
  intercept: typeof network.intercept,
) {
  network.intercept = (request, forward) =>
    route.test(`${request.method} ${request.url}`) ? intercept(request, forward) : forward();
}

export function dropRoute(device: Device, route: RegExp) {
  interceptRoute(device, route, dropRequest);
}

export function refuseRoute(device: Device, route: RegExp, status: number, code: string) {
  interceptRoute(device, route, async () => Response.json({ code }, { status }));
}
