import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';
import { createDeviceManager } from '../bluetooth/deviceManager';
import { shareConnections } from '../bluetooth/shareConnections';
import { useServices } from '../platform/services';
import { pairedDevicesChanged, selectPairedDevices } from '../store';

/** @import { DeviceManager, DeviceSnapshot } from '../bluetooth/deviceManager' */

const DevicesContext = createContext(null);

/**
 * Holds the app's one device manager. Mount it after the cache has loaded the paired devices.
 *
 * @param {{ children: import('react').ReactNode }} props
 */
export function DevicesProvider({ children }) {
  const { bluetooth, clock } = useServices();
  const store = useStore();
  const [value] = useState(() => {
    const devices = createDeviceManager({
      transport: bluetooth,
      clock,
      pairedDevices: selectPairedDevices(store.getState()),
      onPairedDevicesChange: (pairedDevices) => store.dispatch(pairedDevicesChanged(pairedDevices)),
    });
    return { devices, acquireConnections: shareConnections(devices) };
  });
  return <DevicesContext value={value}>{children}</DevicesContext>;
}

/** @returns {DeviceManager} */
export function useDevices() {
  return useContext(DevicesContext).devices;
}

/**
 * Re-renders the caller only when the selected value changes.
 *
 * @template Value
 * @param {(snapshot: DeviceSnapshot) => Value} selectValue Returns a primitive or a field.
 * @returns {Value}
 */
export function useDeviceValue(selectValue) {
  const { subscribe, getSnapshot } = useDevices();
  return useSyncExternalStore(subscribe, () => selectValue(getSnapshot()));
}

/**
 * Asks for permission, and keeps the paired devices connected while the caller is mounted.
 *
 * @param {boolean} [isEnabled]
 */
export function useDeviceConnections(isEnabled = true) {
  const { acquireConnections } = useContext(DevicesContext);
  useEffect(() => (isEnabled ? acquireConnections() : undefined), [acquireConnections, isEnabled]);
}
