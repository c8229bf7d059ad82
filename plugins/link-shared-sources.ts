// The `_shared` directories of @bacons/apple-targets cannot select a set of targets, or reach a module.
import { PBXFileSystemSynchronizedRootGroup, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { build } from '@bacons/xcode/json';
import { type ConfigPlugin, IOSConfig, withFinalizedMod } from 'expo/config-plugins';
import { writeFileSync } from 'node:fs';

const WIDGET_TARGETS = ['AccalmieWidget', 'AccalmieWatchWidget'];
const ALL_TARGETS = ['Accalmie', 'AccalmieWatch', ...WIDGET_TARGETS];

const TARGET_NAMES_BY_DIRECTORY = {
  'modules/accalmie-surfaces/ios/Store': ALL_TARGETS,
  'targets/app': ['Accalmie'],
  'targets/shared': ALL_TARGETS,
  'targets/shared-widget': WIDGET_TARGETS,
};

function linkDirectory(project: XcodeProject, directory: string, targetNames: string[]): void {
  const { mainGroup, targets } = project.rootObject.props;
  const groupPath = `../${directory}`;
  if (mainGroup.props.children.some((child) => child.props.path === groupPath)) {
    return;
  }
  const group = PBXFileSystemSynchronizedRootGroup.create(project, {
    path: groupPath,
    explicitFileTypes: {},
    explicitFolders: [],
    sourceTree: '<group>',
  });
  mainGroup.props.children.push(group);
  for (const target of targets) {
    if (PBXNativeTarget.is(target) && targetNames.includes(target.props.name)) {
      target.props.fileSystemSynchronizedGroups ??= [];
      target.props.fileSystemSynchronizedGroups.push(group);
    }
  }
}

/** A finalized mod runs after @bacons/apple-targets has created the targets. */
const withSharedSources: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    (modConfig) => {
      const projectPath = IOSConfig.Paths.getPBXProjectPath(modConfig.modRequest.projectRoot);
      const project = XcodeProject.open(projectPath);
      for (const [directory, targetNames] of Object.entries(TARGET_NAMES_BY_DIRECTORY)) {
        linkDirectory(project, directory, targetNames);
      }
      project.rootObject.props.knownRegions = ['Base', ...Object.keys(config.locales ?? {})];
      writeFileSync(projectPath, build(project.toJSON()));
      return modConfig;
    },
  ]);

export default withSharedSources;
