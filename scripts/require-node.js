// Plain JavaScript, because the versions of Node that it turns away cannot run TypeScript.
if (Number.parseInt(process.versions.node, 10) < 24) {
  console.error(`Train Times needs Node 24 or later and this is ${process.version}: install it from nodejs.org.`);
  process.exit(1);
}
