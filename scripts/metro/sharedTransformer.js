// Metro's transformer, whose results for one system serve the other too:
// a source file's output depends on the system only through `Platform.OS` and
// `Platform.select`, which Metro inlines.
const {createHash} = require('node:crypto');
const {existsSync, readFileSync, writeFileSync} = require('node:fs');
const {join} = require('node:path');
const {deserialize, serialize} = require('node:v8');
const metro = require('metro-transform-worker');

exports.getCacheKey = metro.getCacheKey;

exports.transform = async (config, root, name, source, options) => {
  const transform = () => metro.transform(config, root, name, source, options);
  const perSystem =
    source.includes('Platform') && /\b(OS|select)\b/.test(source);
  if (options.type !== 'module' || perSystem) {
    return transform();
  }
  const key = createHash('sha1').update(name).update(source).digest('hex');
  const path = join(process.env.SHARED_TRANSFORMS, key);
  if (existsSync(path)) {
    return deserialize(readFileSync(path));
  }
  const result = await transform();
  writeFileSync(path, serialize(result));
  return result;
};
