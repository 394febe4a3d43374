import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';
import type { Coordinate } from '@transit/core';
import type { Map } from 'maplibre-gl';

declare const mountedMaps: Set<Map>;

/** A point of the phone's screen that neither the search bar nor the resting sheet covers. */
const UNCOVERED_POINT = { x: 195, y: 250 };
const WHEEL_STEP_PIXELS = 2000;

/** Drives the Map tab's map with real gestures, and reads what it draws. */
export class PhoneMap {
  private readonly canvas: Locator;

  constructor(
    private readonly page: Page,
    phone: FrameLocator,
  ) {
    this.canvas = phone.locator('canvas').first();
  }

  getZoom(): Promise<number> {
    return this.canvas.evaluate(() => [...mountedMaps][0].getZoom());
  }

  /** Returns the `id` property of each feature that `layerId` draws. */
  getDrawnIds(layerId: string): Promise<string[]> {
    return this.canvas.evaluate(
      (_canvas, id) =>
        [...mountedMaps][0]
          .queryRenderedFeatures()
          .filter(({ layer }) => layer.id === id)
          .map(({ properties }) => properties.id),
      layerId,
    );
  }

  /** Turns the mouse wheel over `coordinate` until the map reaches `zoom`. */
  async zoomIn(coordinate: Coordinate, zoom: number): Promise<void> {
    await this.dragIntoView(coordinate);
    for (let currentZoom = await this.getZoom(); currentZoom < zoom; currentZoom = await this.getZoom()) {
      await this.canvas.hover({ position: await this.projectCoordinate(coordinate) });
      await this.page.mouse.wheel(0, -WHEEL_STEP_PIXELS);
      await expect.poll(() => this.getZoom()).toBeGreaterThan(currentZoom);
    }
  }

  async pressCoordinate(coordinate: Coordinate): Promise<void> {
    await this.canvas.click({ position: await this.projectCoordinate(coordinate) });
  }

  private async dragIntoView(coordinate: Coordinate): Promise<void> {
    await this.canvas.hover({ position: await this.projectCoordinate(coordinate) });
    await this.page.mouse.down();
    await this.canvas.hover({ position: UNCOVERED_POINT });
    await this.page.mouse.up();
  }

  private async projectCoordinate({ lat, lon }: Coordinate): Promise<{ x: number; y: number }> {
    await expect.poll(() => this.canvas.evaluate(() => [...mountedMaps][0].isMoving())).toBe(false);
    return this.canvas.evaluate((_canvas, position) => ({ ...[...mountedMaps][0].project(position) }), {
      lat,
      lon,
    });
  }
}
