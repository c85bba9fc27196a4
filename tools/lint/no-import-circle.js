/** An ESLint rule. `import/no-cycle` overlooks a circle with a type import in it; this does not. */

const { readFileSync, statSync } = require('node:fs');
const { relative, resolve } = require('node:path');
const ts = require('typescript');

const ROOT = resolve(__dirname, '../..');
const { options } = ts.getParsedCommandLineOfConfigFile(resolve(ROOT, 'tsconfig.json'), {}, ts.sys);

/** The imports in `text` that lead to our own source: each one's file, and its place in the text. */
const ownImports = (file, text) =>
  ts.preProcessFile(text).importedFiles.flatMap(({ fileName, pos }) => {
    if (!/^(\.|@\/)/.test(fileName)) return [];
    const target = ts.resolveModuleName(fileName, file, options, ts.sys).resolvedModule;
    return /^\.tsx?$/.test(target?.extension)
      ? [{ to: resolve(target.resolvedFileName), pos }]
      : [];
  });

const savedImports = new Map();

function importsOf(file) {
  const version = `${statSync(file).mtimeMs} ${file}`;
  if (!savedImports.has(version)) {
    savedImports.set(version, ownImports(file, readFileSync(file, 'utf8')));
  }
  return savedImports.get(version);
}

function routeBetween(from, goal, seen) {
  if (from === goal) return [goal];
  if (seen.has(from)) return undefined;
  seen.add(from);
  for (const { to } of importsOf(from)) {
    const rest = routeBetween(to, goal, seen);
    if (rest) return [from, ...rest];
  }
  return undefined;
}

module.exports = {
  create: ({ filename, sourceCode, report }) => ({
    Program() {
      const seen = new Set();
      for (const { to, pos } of ownImports(filename, sourceCode.text)) {
        const route = routeBetween(to, filename, seen)?.map((file) => relative(ROOT, file));
        if (!route) continue;
        report({
          loc: sourceCode.getLocFromIndex(pos),
          message: `Import circle: ${route.join(' → ')}`,
        });
      }
    },
  }),
};
