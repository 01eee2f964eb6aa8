import { devServices } from '../../dev/server/services';
import { createServer } from '../../server/createServer';
import { listen } from '../../server/http/listen';

const [databaseUrl = '', smtpUrl = '', port, webRoot] = process.argv.slice(2);

process.on('disconnect', () => process.exit());

createServer({ ...devServices(databaseUrl, smtpUrl), webRoot: webRoot || undefined })
  .then(({ app }) => listen(app, Number(port), '127.0.0.1'))
  .then((listener) => process.send?.(listener.port));
