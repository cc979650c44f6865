import { context } from 'esbuild';

interface BundleOptions {
  entry: string;
  outfile: string;
  /** Builds again whenever a source file changes, until the returned function is called. */
  watch?: boolean;
}

/** One file, because a deploy uploads only functions/ and the code also draws on src/. */
export async function bundleFunctions({
  entry,
  outfile,
  watch,
}: BundleOptions): Promise<() => Promise<void>> {
  const bundler = await context({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    sourcemap: true,
    external: ['firebase-admin', 'firebase-functions'],
  });
  const stop = (): Promise<void> => bundler.dispose();
  try {
    await bundler.rebuild();
  } catch (error) {
    await stop();
    throw error;
  }
  await (watch ? bundler.watch() : stop());
  return stop;
}
