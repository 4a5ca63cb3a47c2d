import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { S3 } from '@aws-sdk/client-s3';
import { findFreePorts, startProcess } from './child-process';

const BUCKET = 'media';
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((name) => [
  `-${name}.port`,
  `-${name}.port.grpc`,
]);

/** Starts SeaweedFS on loopback ports, with one empty bucket. `variables` configures a server to use it. */
export async function startS3Server() {
  const directory = await mkdtemp(join(tmpdir(), 'messenger-s3-'));
  const ports = await findFreePorts(PORT_FLAGS.length);
  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const credentials = { accessKeyId: 'test', secretAccessKey: randomUUID() };
  const client = new S3({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true, maxAttempts: 1 });

  const { stopProcess } = await startProcess(
    'weed',
    [
      'server',
      '-s3',
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-master.telemetry=false',
      '-master.peers=none',
      '-master.volumeSizeLimitMB=64',
      '-volume.max=32',
      '-s3.port.iceberg=0',
      `-dir=${directory}`,
      `-filer.localSocket=${join(directory, 'filer.sock')}`,
      `-s3.localSocket=${join(directory, 's3.sock')}`,
      ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
    ],
    {
      cwd: directory,
      env: {
        PATH: process.env.PATH,
        TMPDIR: directory,
        AWS_ACCESS_KEY_ID: credentials.accessKeyId,
        AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
      },
    },
    () => client.createBucket({ Bucket: BUCKET }),
  );

  return {
    client,
    variables: {
      S3_BUCKET: BUCKET,
      S3_ENDPOINT: endpoint,
      S3_REGION: 'us-east-1',
      S3_ACCESS_KEY_ID: credentials.accessKeyId,
      S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    async close() {
      await stopProcess('SIGKILL');
      await rm(directory, { recursive: true });
    },
  };
}
