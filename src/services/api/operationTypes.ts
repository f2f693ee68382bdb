import type { paths } from './schema.generated';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that support `M`. */
export type PathWith<M extends Method> = {
  [Path in keyof paths]: paths[Path] extends Record<M, object> ? Path : never;
}[keyof paths];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;

type ParameterOptions<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type BodyOption<Operation> = Operation extends { requestBody: infer Body }
  ? { body: JsonContent<Body> }
  : { body?: JsonContent<Operation[keyof Operation & 'requestBody']> };

type RequestOptions<Operation> = ParameterOptions<Operation> &
  BodyOption<Operation> & {
    signal?: AbortSignal;
    /** Replaces the session's `X-Device-Id` or `Authorization` header. */
    headers?: Record<string, string>;
  };

type SuccessBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

/** The options argument is required only when the operation has a required parameter or body. */
type OptionsArgument<Options> = object extends Options ? [options?: Options] : [options: Options];

export type ResponseBody<M extends Method, Path extends keyof paths> = SuccessBody<paths[Path][M]>;

export type RequestFunction<M extends Method> = <Path extends PathWith<M>>(
  path: Path,
  ...options: OptionsArgument<RequestOptions<paths[Path][M]>>
) => Promise<ResponseBody<M, Path>>;
