// Preloaded into every process and thread of the tests. Making an empty database takes
// PGlite seconds, so it is made once and each database thread starts from a copy.
/* eslint-env node, browser */
const fs = require('node:fs');
const {join} = require('node:path');
const {isMainThread, threadId, workerData} = require('node:worker_threads');

const root = join(__dirname, '../../..');
const pglite = join(root, 'node_modules/@electric-sql/pglite');

const readTemplate = async () => {
  const {version} = require(join(pglite, 'package.json'));
  const path = join(root, `.cache/pglite-${version}.tar`);
  if (!fs.existsSync(path)) {
    const empty = await require('@electric-sql/pglite').PGlite.create();
    const dump = await empty.dumpDataDir('none');
    await empty.close();
    // Other threads may be here too, and must not read half a file.
    const draft = `${path}.${process.pid}-${threadId}`;
    fs.mkdirSync(join(root, '.cache'), {recursive: true});
    fs.writeFileSync(draft, Buffer.from(await dump.arrayBuffer()));
    fs.renameSync(draft, path);
  }
  return new Blob([fs.readFileSync(path)]);
};
exports.readTemplate = readTemplate;

if (isMainThread && process.env.JEST_WORKER_ID) {
  // While one thread holds the module, V8 keeps its machine code for the next.
  const wasm = fs.readFileSync(join(pglite, 'dist/pglite.wasm'));
  exports.compiled = new WebAssembly.Module(wasm);
}

if (workerData?.startParams) {
  const {folder} = workerData;
  if (!folder || !fs.existsSync(join(folder, 'PG_VERSION'))) {
    const {PGlite} = require('@electric-sql/pglite');
    const create = PGlite.create.bind(PGlite);
    PGlite.create = async options => {
      // PGlite calls this itself to make the empty database.
      PGlite.create = create;
      return create({...options, loadDataDir: await readTemplate()});
    };
  }
}
