import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/device/createDeviceServices';

import { DEV_API_URL, DEV_STAND_IN_URL } from './addresses';
import { createFakePushGateway } from './fakes/pushGateway';

/** A development build uses the real device services. Only push needs a stand-in. */
export function startOnPhone(): void {
  const services = createDeviceServices(DEV_API_URL);
  const pushGateway = createFakePushGateway({
    standInUrl: DEV_STAND_IN_URL,
    localNotifications: services.localNotifications,
  });
  registerApp({ ...services, pushGateway });
}
