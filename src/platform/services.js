import { createContext, useContext } from 'react';

/**
 * @typedef {object} DatePickerProps
 * @property {'date' | 'time'} mode
 * @property {string} value `YYYY-MM-DD`, or `HH:mm` in time mode.
 * @property {string} [minimumDate]
 * @property {string} [maximumDate]
 * @property {(value: string) => void} onChange
 * @property {() => void} onClose
 */

/**
 * @typedef {object} PickedFile
 * @property {string} name
 * @property {number | null} sizeBytes
 * @property {(request: {
 *   url: string, headers: object, signal: AbortSignal, onProgress: (share: number) => void
 * }) => Promise<{ status: number, body: string }>} upload Posts the file as the request's body. It
 *   can be repeated until it has succeeded.
 */

/**
 * @typedef {{ latitude: number, longitude: number }} Coordinate
 *
 * @typedef {object} RouteMapProps The map frames its content once. Change its `key` to frame again.
 * @property {Coordinate[]} [coordinates] The line.
 * @property {string} [color]
 * @property {{ id: string, coordinate: Coordinate, color: string, label?: string }[]} [markers]
 * @property {Coordinate} [center] The map follows it.
 * @property {boolean} [isInteractive] The rider can pan it.
 * @property {(coordinate: Coordinate) => void} [onPress]
 */

/**
 * Everything that the app needs from the device. An entry point builds it and passes it to `App`.
 * Each `subscribe` returns a function that unsubscribes.
 *
 * @typedef {object} Services
 * @property {{ baseUrl: string, fetch: typeof fetch }} http
 * @property {{ now: () => number, subscribe: (onTick: () => void) => () => void }} clock
 * @property {{ subscribe: (onChange: (isOnline: boolean) => void) => () => void }} network
 * @property {{ getTimeZone: () => string, getUnits: () => 'metric' | 'imperial' }} locale
 * @property {{
 *   playSelection: () => void, playSuccess: () => void, playWarning: () => void,
 *   vibrate: (pulseCount: number) => void
 * }} haptics
 * @property {{ hide: () => void }} launchScreen
 * @property {import('redux-persist').Storage} keyValueStorage
 * @property {import('redux-persist').Storage} secureStorage
 * @property {import('react').ComponentType<DatePickerProps>} DatePicker
 * @property {import('react').ComponentType<RouteMapProps>} RouteMap
 * @property {{ pickFiles: (options?: { allowsMultiple?: boolean }) => Promise<PickedFile[]> }} filePicker Cancelling gives no files.
 * @property {{
 *   shareFile: (file: { fileName: string, mimeType: string, base64: string }) => Promise<void>,
 *   shareText: (text: string) => Promise<void>,
 *   deleteSharedFiles: () => Promise<void>
 * }} share
 * @property {{
 *   getInitialUrl: () => Promise<string | null>, subscribe: (onUrl: (url: string) => void) => () => void
 * }} links
 * @property {import('./accountServices').Billing} billing
 * @property {import('./accountServices').Push} push
 * @property {import('./accountServices').Notifications} notifications
 * @property {import('./accountServices').Passkeys} passkeys
 * @property {import('./accountServices').Downloads} downloads
 * @property {{ setScheme: (scheme: 'system' | 'light' | 'dark') => void }} appearance
 * @property {{
 *   authorize: (url: string, returnUrl: string) => Promise<string | null>,
 *   openPage: (url: string) => Promise<unknown>, openStoreSubscriptions: () => Promise<unknown>
 * }} browser `authorize` resolves to the address that the browser returned to, or to null if the rider closed it.
 * @property {import('../bluetooth/types').BluetoothTransport} bluetooth
 * @property {import('./healthStoreTypes').HealthStore} healthStore
 * @property {import('../recording/types').FileStorage} fileStorage
 * @property {import('../recording/gps/types').LocationService} location
 * @property {{ speak: (text: string) => void, stop: () => Promise<void> }} speech
 * @property {{
 *   prepare: () => Promise<void>, release: () => void,
 *   playCue: (cue: import('../recording/types').RideCue) => Promise<void>
 * }} audio
 * @property {{
 *   start: (texts: { channelName: string, title: string, body: string },
 *     types?: ('connectedDevice' | 'location')[]) => Promise<void>,
 *   stop: () => Promise<void>
 * }} foregroundService
 * @property {{ activate: () => Promise<void>, deactivate: () => Promise<void> }} keepAwake
 * @property {{ allowRotation: () => Promise<void>, lockPortrait: () => Promise<void> }} orientation
 * @property {{ open: () => Promise<void> }} appSettings The app's page in the system's settings.
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
  return useContext(ServicesContext);
}
