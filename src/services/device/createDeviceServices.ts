import type { Services } from '../types';
import { authBrowser } from './authBrowser';
import { camera } from './camera';
import { clock } from './clock';
import { createCrashReporter } from './crashReporter';
import { fileExporter } from './fileExporter';
import { haptics } from './haptics';
import { imageStore } from './imageStore';
import { links } from './links';
import { createLocalNotifications } from './localNotifications';
import { network } from './network';
import { pushGateway } from './pushGateway';
import { secureStorage } from './secureStorage';
import { shopBrowser } from './shopBrowser';
import { system } from './system';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    clock,
    network,
    haptics,
    secureStorage,
    links,
    camera,
    localNotifications: createLocalNotifications(),
    pushGateway,
    shopBrowser,
    authBrowser,
    crashReporter: createCrashReporter(),
    fileExporter,
    imageStore,
    system,
  };
}
