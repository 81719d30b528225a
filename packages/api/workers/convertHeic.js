// Usage: node convertHeic.js <input.heic> <output.jpg>
// Runs as a child process, because decoding occupies the thread for over a second and WebAssembly never returns its memory.
const { readFileSync, writeFileSync } = require('node:fs');
const convert = require('heic-convert');

const [inputPath, outputPath] = process.argv.slice(2);

convert({ buffer: readFileSync(inputPath), format: 'JPEG', quality: 0.95 }).then((jpeg) => writeFileSync(outputPath, jpeg));
