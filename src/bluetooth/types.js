/**
 * @typedef {'unknown' | 'on' | 'off' | 'denied' | 'unsupported'} RadioState
 * @typedef {{ id: string, name: string | null, serviceUuids: string[] }} Advertisement
 */

/**
 * Characteristics are addressed by their 128-bit UUID in lower case. Subscriptions end with the
 * connection.
 *
 * @typedef {object} Connection
 * @property {(uuid: string) => boolean} hasCharacteristic
 * @property {(uuid: string) => Promise<Uint8Array>} read
 * @property {(uuid: string, bytes: Uint8Array) => Promise<void>} write
 * @property {(uuid: string, onPacket: (bytes: Uint8Array) => void) => void} subscribe
 */

/**
 * The radio. `subscribeToState` and `scan` return a function that ends them.
 *
 * @typedef {object} BluetoothTransport
 * @property {() => Promise<void>} requestPermission The answer arrives as a state.
 * @property {(onChange: (state: RadioState) => void) => () => void} subscribeToState
 *   Reports the current state, then each change.
 * @property {(serviceUuids: string[], onFound: (advertisement: Advertisement) => void,
 *   onError: (error: Error) => void) => () => void} scan
 * @property {(deviceId: string, onDisconnect: () => void) => Promise<Connection>} connect
 * @property {(deviceId: string) => Promise<void>} disconnect Also cancels a pending `connect`.
 *   Never rejects.
 */

/**
 * @typedef {'trainer' | 'powerMeter' | 'cadence' | 'heartRate'} Role
 * @typedef {{ id: string, name: string | null }} Device
 * @typedef {Partial<Record<Role, Device>>} PairedDevices
 * @typedef {'disconnected' | 'connecting' | 'connected' | 'reconnecting'} ConnectionStatus
 * @typedef {{ mode: 'erg', powerW: number }
 *   | { mode: 'gradient', gradePct: number, riderMassKg: number }} TrainerTarget
 */

/**
 * `idle` before the first target, `lost` when another app took control, `refused` when the trainer
 * kept rejecting commands, and `unsupported` when it has no known control protocol.
 *
 * @typedef {'idle' | 'active' | 'lost' | 'refused' | 'unsupported'} ControlStatus
 */

/**
 * A value is null when no paired device has reported it in the last 3 s.
 *
 * @typedef {object} Readings
 * @property {number | null} powerW
 * @property {number | null} cadenceRpm
 * @property {number | null} heartRateBpm
 * @property {number | null} meterPowerW
 * @property {number | null} trainerPowerW
 */

export {};
