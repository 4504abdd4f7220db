import {NativeModules} from 'react-native';
import type {HomeWidget} from '../widget';

/** Implemented in ios/GymCheckFriend/WidgetBridge.swift. */
interface WidgetBridge {
  publishSnapshot(snapshotJson: string, apiUrl: string): Promise<void>;
  clearSnapshot(): Promise<void>;
}

export function createIosWidget(apiUrl: string): HomeWidget {
  const bridge: WidgetBridge = NativeModules.WidgetBridge;

  return {
    // The WidgetKit extension refreshes itself, without running JavaScript.
    registerTask() {},

    publishSnapshot: snapshot =>
      snapshot === null
        ? bridge.clearSnapshot()
        : bridge.publishSnapshot(JSON.stringify(snapshot), apiUrl),
  };
}
