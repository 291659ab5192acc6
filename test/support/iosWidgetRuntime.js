import { execFileSync } from 'node:child_process';
import vm from 'node:vm';

/** Returns `renderLayout(layoutSource, props, environment)` as the iOS widget extension runs it. */
export function loadIosWidgetRuntime() {
  const script = execFileSync(process.execPath, ['test/support/buildIosWidgetRuntime.js']);
  const context = vm.createContext();
  vm.runInContext(script.toString(), context);

  return function renderLayout(layoutSource, props, environment) {
    vm.runInContext(`globalThis.__expoWidgetLayout = (${layoutSource})`, context);
    return context.__expoWidgetRender(props, environment);
  };
}
