const { spawn } = require('node:child_process');
const { createInterface } = require('node:readline');

module.exports = async () => {
  const child = spawn(process.execPath, ['--import', 'tsx', `${__dirname}/standIn.ts`], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  globalThis.standIn = child;
  process.env.STAND_IN = await new Promise((resolve, reject) => {
    createInterface(child.stdout).once('line', resolve);
    child.once('exit', () => reject(new Error('The stand-in server did not start')));
  });
};
