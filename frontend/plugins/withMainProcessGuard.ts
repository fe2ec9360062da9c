import { withMainApplication, type ConfigPlugin } from 'expo/config-plugins';

const GUARD = 'if (!isMainProcess) return';
const GUARDED_CALLS = ['super.onCreate()', 'super.onConfigurationChanged(newConfig)'];
const PROPERTY_ANCHOR = 'override fun onCreate()';
const PROPERTY = `private val isMainProcess: Boolean by lazy {
    val processName =
      if (android.os.Build.VERSION.SDK_INT >= 28) Application.getProcessName()
      else java.io.File("/proc/self/cmdline").readText().substringBefore(Char.MIN_VALUE)
    processName == packageName
  }`;

function replaceAnchor(source: string, anchor: string, replacement: string): string {
  const matchCount = source.split(anchor).length - 1;
  if (matchCount !== 1)
    throw new Error(`Expected one "${anchor}" in MainApplication.kt, but found ${matchCount}`);
  return source.replace(anchor, replacement);
}

export function addMainProcessGuard(source: string): string {
  if (source.includes(GUARD)) return source;
  let result = replaceAnchor(source, PROPERTY_ANCHOR, `${PROPERTY}\n\n  ${PROPERTY_ANCHOR}`);
  for (const call of GUARDED_CALLS) result = replaceAnchor(result, call, `${call}\n    ${GUARD}`);
  return result;
}

/** Android creates the Application in every process; the keyboard's and the share card's must not load React Native. */
const withMainProcessGuard: ConfigPlugin = (config) =>
  withMainApplication(config, (modConfig) => {
    modConfig.modResults.contents = addMainProcessGuard(modConfig.modResults.contents);
    return modConfig;
  });

export default withMainProcessGuard;
