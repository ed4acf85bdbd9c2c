import { registerRootComponent } from 'expo';

import { createApp } from '@/app/create-app';
import { createDeviceServices } from '@/lib/device/device-services';

registerRootComponent(createApp(createDeviceServices()));
