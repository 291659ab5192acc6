import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatStreetAddress } from './formatStreetAddress.js';

for (const [address, expectedAddress] of [
  ['12 E 9TH ST NW STE A245', '12 E 9th St NW Ste A245'],
  ["MCKINLEY AVE AND O'HARA RD", "McKinley Ave and O'Hara Rd"],
  ['30 W US HWY 34', '30 W US Hwy 34'],
  ['5 deKoven Pl', '5 deKoven Pl'],
  ['9 York Street, Oak Park, Illinois 60304', '9 York Street'],
  ['9 York Street, Chicago, IL', '9 York Street'],
  ['9 York Street, Toronto, ON M5V 2T6', '9 York Street'],
  ['9 York Street, P.O. Box 16', '9 York Street'],
  ['4 Box Elder Lane', '4 Box Elder Lane'],
  ['PO BOX 428', ''],
  ['Chicago, Illinois 60605', ''],
]) {
  test(`formats "${address}" as "${expectedAddress}"`, () => {
    assert.equal(formatStreetAddress(address, 'Chicago'), expectedAddress);
  });
}
