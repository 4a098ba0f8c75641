import { expect, it } from 'vitest';

import { openWorld, refused } from '../support/openWorld';

it('describes its routes in an OpenAPI document', async () => {
  const world = await openWorld();
  const { paths } = await world.anonymous.get('/openapi.json');
  expect(paths['/api/teams'].post.requestBody.content['application/json'].schema.required).toEqual([
    'name',
    'provinceCode',
    'districtCode',
  ]);
  expect(paths['/api/auth/code'].post.security).toEqual([]);
  expect(await world.anonymous.call('GET', '/nothing')).toMatchObject(refused(404, 'not_found'));
});
