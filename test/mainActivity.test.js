import fs from 'node:fs';
import path from 'node:path';

// Kotlin cannot run under Jest, so this guards the source against a template upgrade.
const source = fs.readFileSync(
  path.join(
    __dirname,
    '../android/app/src/main/java/mx/cauce/wallet/MainActivity.kt',
  ),
  'utf8',
);

it("disables the task switcher's snapshot from API 33 on", () => {
  expect(source).toMatch(
    /SDK_INT >= Build\.VERSION_CODES\.TIRAMISU\) {\s+setRecentsScreenshotEnabled\(false\)/,
  );
});
