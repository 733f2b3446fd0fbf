import { loadCatalogueTable } from '../../../src/modules/catalogue/tables';
import { updateCatalogue } from '../../../src/modules/catalogue/update';
import { getSettingsStore } from '../../../src/store/settings.store';
import { setUpHarness } from '../../support/harness';
import { waitUntil } from '../../support/waitUntil';

const harness = setUpHarness();

const listTableKeys = () =>
  Object.keys(harness.phone.stores.catalogue).filter(key =>
    key.startsWith('tables/'),
  );

const launchWithCatalogue = async () => {
  const services = await harness.launchApp();
  await updateCatalogue(services);
  await harness.standIn.clearRequests();
  return services;
};

test('a relaunch with the same version downloads no table', async () => {
  await launchWithCatalogue();

  await updateCatalogue(await harness.launchApp());

  expect(await harness.standIn.getRequests()).toMatchObject([
    { path: '/v1/version' },
  ]);
});

test('a new version replaces the old tables', async () => {
  const services = await launchWithCatalogue();
  const tableCount = listTableKeys().length;
  const { skinId, name } = await harness.standIn.startPatchDay();
  await harness.standIn.publishCatalogue();

  await updateCatalogue(services);

  expect(
    (await loadCatalogueTable(services, 'skins')).findRow(skinId).name,
  ).toBe(name);
  expect(listTableKeys()).toHaveLength(tableCount);
});

test('the old language serves until the new one is whole', async () => {
  const services = await launchWithCatalogue();
  const { skinId } = await harness.standIn.getSkin({
    idOrName: 'Cinderfall Rifle',
  });
  await getSettingsStore(services).update(settings => ({
    ...settings,
    language: 'th',
  }));
  await harness.standIn.setFault({
    kind: 'serverError',
    urlIncludes: '/v1/maps',
  });

  await expect(updateCatalogue(services)).rejects.toMatchObject({
    kind: 'server',
  });

  expect(
    (await loadCatalogueTable(services, 'skins')).findRow(skinId).name,
  ).toBe('Cinderfall Rifle');
});

test('a changed shape in an optional table fails only that table', async () => {
  await harness.standIn.setFault({
    kind: 'changedShape',
    urlIncludes: '/v1/missions',
  });
  const services = await launchWithCatalogue();

  await expect(loadCatalogueTable(services, 'missions')).rejects.toMatchObject({
    kind: 'unreadable',
  });
  expect((await loadCatalogueTable(services, 'weapons')).rows).toHaveLength(21);
});

test('a corrupt table is downloaded again by itself', async () => {
  const services = await launchWithCatalogue();
  harness.phone.stores.catalogue[
    listTableKeys().find(key => key.includes('/maps/'))
  ] = '{';

  await loadCatalogueTable(services, 'maps');

  expect(await harness.standIn.getRequests()).toMatchObject([
    { path: '/v1/maps' },
  ]);
});

test('repeated unknown ids cause one recheck', async () => {
  const services = await launchWithCatalogue();
  const maps = await loadCatalogueTable(services, 'maps');

  for (const unknownId of ['first', 'second']) {
    maps.findRow(unknownId);
    await waitUntil(
      async () =>
        (await harness.standIn.getRequests()).length > 0 &&
        !services.queryClient.isFetching(),
    );
  }

  expect(await harness.standIn.getRequests()).toMatchObject([
    { path: '/v1/version' },
  ]);
});

test('no stored table exceeds 1 MB in Thai', async () => {
  harness.phone.localeTags = ['th-TH'];
  await launchWithCatalogue();

  const sizes = Object.values(harness.phone.stores.catalogue).map(value =>
    Buffer.byteLength(value),
  );

  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
});
