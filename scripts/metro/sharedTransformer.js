// Metro's transformer, which the second system's bundle needn't wait for again:
// a source file's output depends on the system only where it names `Platform`.
const {createHash} = require('node:crypto');
const {existsSync, readFileSync, writeFileSync} = require('node:fs');
const {join} = require('node:path');
const {deserialize, serialize} = require('node:v8');
const metro = require('metro-transform-worker');

exports.getCacheKey = metro.getCacheKey;

exports.transform = async (config, root, name, source, options) => {
  const transform = () => metro.transform(config, root, name, source, options);
  if (options.type !== 'module' || source.includes('Platform')) {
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
