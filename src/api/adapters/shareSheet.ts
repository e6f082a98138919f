import {File, Paths} from 'expo-file-system';
import {printToFileAsync} from 'expo-print';
import {shareAsync} from 'expo-sharing';

import {wrapErrors} from '../errors';
import type {ShareSheet} from '../types';

const A4_SIZE_PT = {width: 595, height: 842};

/** iOS ignores the document's `@page` margin; Android ignores this option. */
const PAGE_MARGINS_PT = {top: 40, right: 40, bottom: 40, left: 40};

// A shared file stays in the cache directory, which the system clears: the
// receiving app can still be reading it after shareAsync() has resolved.
export const shareSheet: ShareSheet = {
  shareFile: ({fileName, mimeType, content}) =>
    wrapErrors('shareFailed', `shareFile: fileName=${fileName}`, () => {
      const file = new File(Paths.cache, fileName);
      file.write(content);
      return shareAsync(file.uri, {mimeType});
    }),
  sharePdf: ({fileName, html}) =>
    wrapErrors('shareFailed', `sharePdf: fileName=${fileName}`, async () => {
      const {uri} = await printToFileAsync({
        html,
        ...A4_SIZE_PT,
        margins: PAGE_MARGINS_PT,
      });
      const file = new File(Paths.cache, fileName);
      await new File(uri).move(file, {overwrite: true});
      await shareAsync(file.uri, {mimeType: 'application/pdf'});
    }),
};
