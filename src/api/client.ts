import axios, { isAxiosError } from 'axios';
import { z } from 'zod';
import { CALLER_HEADER } from './schemas/http';

const TIMEOUT = 8000;

export class ApiError extends Error {
  /** `status` is the callable protocol's, such as `NOT_FOUND`, or `UNREACHABLE` or `BAD_ANSWER`. */
  constructor(readonly status: string) {
    super(`The server call failed: ${status}`);
  }
}

interface CallOptions {
  idToken?: string;
  timeout?: number;
}

export interface Api {
  call<T>(name: string, data: unknown, answer: z.ZodType<T>, options?: CallOptions): Promise<T>;
}

const refusalSchema = z.object({ error: z.object({ status: z.string() }) });

export function createApi(baseURL: string | undefined, callerId: () => Promise<string>): Api {
  const http = axios.create({ baseURL });
  return {
    async call(name, data, answer, { idToken, timeout = TIMEOUT } = {}) {
      if (!baseURL) throw new ApiError('UNREACHABLE');
      const headers = {
        [CALLER_HEADER]: await callerId(),
        Authorization: idToken && `Bearer ${idToken}`,
      };
      const response = await http
        .post<{ result?: unknown } | null>(name, { data }, { headers, timeout })
        .catch((error: unknown) => {
          const refusal = refusalSchema.safeParse(isAxiosError(error) && error.response?.data);
          throw new ApiError(refusal.data?.error.status ?? 'UNREACHABLE');
        });
      const checked = answer.safeParse(response.data?.result);
      if (!checked.success) throw new ApiError('BAD_ANSWER');
      return checked.data;
    },
  };
}
