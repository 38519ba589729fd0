import {production} from './production';
import {runServer} from './run';
import {readSettings} from './settings';

runServer(() => {
  const settings = readSettings(process.env);
  return {settings, variant: production(settings)};
});
