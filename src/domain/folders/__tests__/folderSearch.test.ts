import { buildFolder } from '../../../../dev/testing/builders';
import { searchFolders } from '../folderSearch';
import { buildFolderTree } from '../folderTree';

function isFound(name, query) {
  return searchFolders(buildFolderTree([buildFolder({ name })]), query).length === 1;
}

it.each([
  ['Kitchen Refit', 'CHEN re'],
  ['Kitchen Refit', ' kitchen   refit '],
  ['Baño', 'bano'],
  ['Bano', 'BAÑO'],
  ['Café', 'cafe\u0301'],
  ['Łódź', 'lodz'],
  ['Søndergård', 'sondergard'],
  ['Hauptstraße 5', 'STRASSE'],
  ['Işık', 'isik'],
  ['O’Brien', "o'brien"],
  ['O’Brien', 'obrien'],
  ['14 Alder Road – deck', 'road - deck'],
  ['14 Alder Road – deck', 'deck alder'],
  ['厨房装修', '厨房'],
])('finds %s by %s', (name, query) => {
  expect(isFound(name, query)).toBe(true);
});

it.each(['bathroom', 'kitchen sink', '%', '_', '.*'])(
  'does not find Kitchen Refit by %s',
  (query) => {
    expect(isFound('Kitchen Refit', query)).toBe(false);
  },
);

it('finds a subfolder of an archived job', () => {
  const job = buildFolder({ archivedAt: 1 });
  const subfolder = buildFolder({ name: 'Plumbing', parentId: job.id });

  expect(searchFolders(buildFolderTree([job, subfolder]), 'plumb')).toEqual([subfolder]);
});

describe('with a Bathroom subfolder in two jobs', () => {
  const jobs = [buildFolder({ name: 'Harbour View' }), buildFolder({ name: 'Mill Lane' })];
  const subfolders = jobs.map(({ id }) => buildFolder({ name: 'Bathroom', parentId: id }));
  const tree = buildFolderTree([...jobs, ...subfolders]);

  it("selects one subfolder by a word of its job's name", () => {
    expect(searchFolders(tree, 'harbour bath')).toEqual([subfolders[0]]);
  });

  it("omits a subfolder when only its job's name matches", () => {
    expect(searchFolders(tree, 'harbour')).toEqual([jobs[0]]);
  });
});
