import { DeleteObjectCommand, GetObjectCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import type { S3Settings } from '../../settings';
import type { FileStorage } from './file-storage';

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_IDLE_TIMEOUT_MS = 60_000;

export function createS3Storage(settings: S3Settings): FileStorage {
  // With every option explicit, the SDK never queries an instance metadata service.
  const client = new S3Client({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials: { accessKeyId: settings.S3_ACCESS_KEY_ID, secretAccessKey: settings.S3_SECRET_ACCESS_KEY },
    defaultsMode: 'standard',
    forcePathStyle: true,
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_IDLE_TIMEOUT_MS },
  });

  return {
    async writeFile(key, bytes) {
      await client.send(new PutObjectCommand({ Bucket: settings.S3_BUCKET, Key: key, Body: bytes }));
    },

    async readFile(key) {
      const { Body } = await client.send(new GetObjectCommand({ Bucket: settings.S3_BUCKET, Key: key }));
      if (!Body) throw new Error(`S3 returned no body for key ${key}`);
      // Buffered, because a download over a ship's link would hold a pooled connection for minutes.
      return new Blob([new Uint8Array(await Body.transformToByteArray())]).stream();
    },

    async deleteFile(key) {
      await client.send(new DeleteObjectCommand({ Bucket: settings.S3_BUCKET, Key: key }));
    },
  };
}
