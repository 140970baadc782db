import type { LocalFile } from '../device/Device';
import { api } from './api';
import type { Services } from './Services';

export interface Download {
  path: string;
  fileName: string;
}

export const { useDownloadMutation } = api.injectEndpoints({
  endpoints: build => ({
    /** Fetches a PDF or a CSV into the phone's cache folder. */
    download: build.mutation<LocalFile, Download>({
      async queryFn({ path, fileName }, { extra }, _options, send) {
        const { data, error } = await send({
          url: path,
          responseHandler: response =>
            response.ok ? response.blob() : response.json(),
        });
        const { files } = (extra as Services).device;
        return error
          ? { error }
          : { data: await files.cache(fileName, data as Blob) };
      },
    }),
  }),
});
