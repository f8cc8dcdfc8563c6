import { createServer } from 'node:http';

import handler from 'serve-handler';

// A browser keeps data per port, so a busy port is an error and not a reason to take another.
const port = Number(process.env.PORT ?? 8081);
const site = {
  public: process.env.SITE ?? 'dist/web',
  rewrites: [{ source: '**', destination: '/index.html' }]
};

createServer((request, response) => handler(request, response, site))
  .on('error', (error) => {
    console.error(`Cannot serve on port ${port}: ${error.message}. Set PORT to use another.`);
    process.exit(1);
  })
  .listen(port, '127.0.0.1', () => {
    const start = process.argv[2] ?? '/';
    console.log(`\nThe app is at http://localhost:${port}${start}\n`);
    if (start === '/')
      console.log(`A demo with a made-up family is at http://localhost:${port}/?phone=demo\n`);
  });
