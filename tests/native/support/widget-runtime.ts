import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { z } from 'zod';

const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');

const widgetNodeSchema = z.object({
  type: z.string(),
  props: z.object({
    text: z.string().optional(),
    modifiers: z.array(z.looseObject({ $type: z.string() })).optional(),
    children: z.unknown().optional(),
  }),
});

export type WidgetNode = z.infer<typeof widgetNodeSchema>;

/** Builds the JavaScript that the iOS widget extension loads, with the script that Xcode runs. */
export function buildWidgetRuntime(): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'fitfolio-widget-'));
  const bundlePath = path.join(outputDirectory, 'widgets.bundle');
  const script = path.join(REPOSITORY_ROOT, 'node_modules/expo-widgets/scripts/build-bundle.mjs');
  try {
    execFileSync(process.execPath, [script, REPOSITORY_ROOT, '--bundle-output', bundlePath], {
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    });
    return readFileSync(bundlePath, 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

/** Returns the nodes of the rendered tree in document order, the root first. */
export function renderLayout(
  runtime: string,
  layout: string,
  input: { props: object; environment: object },
): WidgetNode[] {
  const context = createContext({ input });
  runInContext(runtime, context);
  runInContext(`__expoWidgetLayout = (${layout})`, context);
  return flattenTree(runInContext('__expoWidgetRender(input.props, input.environment)', context));
}

function flattenTree(tree: unknown): WidgetNode[] {
  if (Array.isArray(tree)) {
    return tree.flatMap(flattenTree);
  }
  const node = widgetNodeSchema.parse(tree);
  return [node, ...flattenTree(node.props.children ?? [])];
}
