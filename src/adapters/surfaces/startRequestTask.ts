import { AppRegistry } from 'react-native';

/** Android runs `runTask` after each tap on the widget or the shortcut. Call it at module scope. */
export function registerStartRequestTask(runTask: () => Promise<void>): void {
  AppRegistry.registerHeadlessTask('AccalmieStartRequest', () => runTask);
}
