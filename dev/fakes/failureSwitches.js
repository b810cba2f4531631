import { getAccountConditions } from '../accountState';

/**
 * Makes each method reject while `failingMethods` lists it as `<serviceName>.<methodName>`.
 *
 * @template {object} Service
 * @param {string} serviceName
 * @param {Service} service
 * @param {(keyof Service)[]} methodNames Of asynchronous methods.
 * @returns {Service}
 */
export function addFailureSwitches(serviceName, service, methodNames) {
  const wrapMethod =
    (methodName) =>
    (...args) => {
      const path = `${serviceName}.${methodName}`;
      return getAccountConditions().failingMethods.includes(path)
        ? Promise.reject(new Error(`${path} is set to fail.`))
        : service[methodName](...args);
    };
  return { ...service, ...Object.fromEntries(methodNames.map((name) => [name, wrapMethod(name)])) };
}
