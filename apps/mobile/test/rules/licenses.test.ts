import licenses from '../../assets/licenses.json';
import manifest from '../../package.json';

it('lists every dependency of the app (`npm run licenses` updates the list)', () => {
  const listedNames = licenses.packages.map(({ name }) => name);
  const expectedNames = Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@messenger/'));

  expect(expectedNames.filter((name) => !listedNames.includes(name))).toEqual([]);
});
