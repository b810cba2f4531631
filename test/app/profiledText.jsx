import { Profiler, useId } from 'react';

const { Text: ActualText } = jest.requireActual('../../src/components/Text');

/** @type {{ id: string, text: string }[]} Every render of a text, oldest first. */
export const textRenders = [];

/**
 * A mock of the app's `Text` that records its renders in `textRenders`.
 *
 * @param {Parameters<typeof ActualText>[0]} props
 */
export function ProfiledText(props) {
  const recordRender = (id) => textRenders.push({ id, text: String(props.children) });
  return (
    <Profiler id={useId()} onRender={recordRender}>
      <ActualText {...props} />
    </Profiler>
  );
}

/**
 * @param {number} startIndex Of `textRenders`.
 * @returns {typeof textRenders} The renders from there on that repeated their previous text.
 */
export function listUnchangedRenders(startIndex) {
  const findPreviousText = (id, index) =>
    textRenders.slice(0, index).findLast((render) => render.id === id)?.text;
  return textRenders.filter(
    ({ id, text }, index) => index >= startIndex && text === findPreviousText(id, index),
  );
}
