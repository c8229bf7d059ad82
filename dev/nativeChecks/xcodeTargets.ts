import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export interface TargetSummary {
  bundleId: unknown;
  deploymentTarget: string;
  embeddedProducts: unknown[];
  sourceDirectories: string[];
  entitlements: Record<string, unknown>;
}

/** `filePath` is relative to the `ios` directory. */
export function readPlist(projectRoot: string, filePath: string): Record<string, unknown> {
  return { ...plist.parse(readFileSync(path.join(projectRoot, 'ios', filePath), 'utf8')) };
}

function summarizeTarget(projectRoot: string, target: PBXNativeTarget): TargetSummary {
  const { buildPhases, fileSystemSynchronizedGroups = [] } = target.props;
  const settings = target.getDefaultConfiguration().props.buildSettings;
  return {
    bundleId: settings.PRODUCT_BUNDLE_IDENTIFIER,
    deploymentTarget: settings.WATCHOS_DEPLOYMENT_TARGET
      ? `watchOS ${settings.WATCHOS_DEPLOYMENT_TARGET}`
      : `iOS ${settings.IPHONEOS_DEPLOYMENT_TARGET}`,
    embeddedProducts: buildPhases
      .filter((phase) => PBXCopyFilesBuildPhase.is(phase))
      .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef?.props.path))
      .sort(),
    sourceDirectories: fileSystemSynchronizedGroups
      .map((group) => path.basename(group.props.path ?? ''))
      .sort(),
    entitlements: readPlist(projectRoot, String(settings.CODE_SIGN_ENTITLEMENTS)),
  };
}

/** Returns the summary of each target of the generated Xcode project, by name. */
export function readTargets(projectRoot: string): Record<string, TargetSummary> {
  const projectPath = path.join(projectRoot, 'ios/Accalmie.xcodeproj/project.pbxproj');
  const entries = XcodeProject.open(projectPath)
    .rootObject.props.targets.filter((target) => PBXNativeTarget.is(target))
    .map((target) => [target.props.name, summarizeTarget(projectRoot, target)]);
  return Object.fromEntries(entries);
}
