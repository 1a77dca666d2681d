import './hermes.intl';
import { runCatalogScenario } from './catalog.scenario';

runCatalogScenario(JSON.parse(globalThis.readInput('scenario', 0))).then(
  result => globalThis.print(JSON.stringify(result)),
  error => globalThis.print(JSON.stringify({ error: error.stack })),
);
