import { createNativeDependencies } from './src/platform/native-dependencies';
import { startApp } from './src/shell/start-app';

startApp(createNativeDependencies());
