import { listBuiltInServices } from '../catalog/catalog';
import { createCatalogIndex } from '../catalog/search-catalog';
import { findKeyService } from './find-key-service';

const SERVICE_IDS = ['aws', 'aws-s3', 'nextjs', 'postgresql', 'react', 'stripe'];
const index = createCatalogIndex(
  listBuiltInServices().filter(({ id }) => SERVICE_IDS.includes(id)),
);

test.each([
  ['STRIPE_SECRET_KEY', 'stripe'],
  ['NEXT_PUBLIC_STRIPE_KEY', 'stripe'],
  ['POSTGRES_PASSWORD', 'postgresql'],
  ['AWS_REGION', 'aws'],
  ['AWS_S3_BUCKET', 'aws-s3'],
  ['NEXT_PUBLIC_APP_URL', undefined],
  ['REACT_APP_TITLE', undefined],
  ['STRIPED_ROWS', undefined],
  ['SENTRY_DSN', undefined],
])('maps %s to %s', (key, expectedServiceId) => {
  expect(findKeyService(index, key)?.id).toBe(expectedServiceId);
});
