import { createDeviceServices } from '@/app/create-device-services';
import { registerApp } from '@/app/register-app';
import { getBuildSettings } from '@/config/build-settings';
import { createEndpoints } from '@/config/endpoints';
import { getLegalUrls } from '@/config/legal-urls';

const settings = getBuildSettings();

registerApp(createDeviceServices(createEndpoints(settings), getLegalUrls(settings)));
