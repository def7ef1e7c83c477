import { createDeviceServices } from '@/app/create-device-services';
import { registerApp } from '@/app/register-app';
import { getBuildSettings } from '@/config/build-settings';
import { createEndpoints } from '@/config/endpoints';

registerApp(createDeviceServices(createEndpoints(getBuildSettings())));
