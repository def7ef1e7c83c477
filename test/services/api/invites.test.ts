import { fetchInvitePreview, joinProject, revokeInvite } from '@/services/api/invites';
import { createDevice, forwardRequest } from '@/test/support/project-devices';

test.each([fetchInvitePreview, joinProject, revokeInvite])(
  '%p sends no request for a malformed code',
  async (sendRequest) => {
    const { services, network } = await createDevice();
    network.intercept = jest.fn(forwardRequest);

    await expect(sendRequest(services, '../me')).rejects.toMatchObject({
      code: 'invite_not_found',
    });

    expect(network.intercept).not.toHaveBeenCalled();
  },
);
