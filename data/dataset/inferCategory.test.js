import assert from 'node:assert/strict';
import { test } from 'node:test';

import { inferCategory } from './inferCategory.js';

for (const [name, expectedCategory] of [
  ['Lakeside Museum of Art', 'art'],
  ['Lakeside Sculpture Garden', 'art'],
  ['Museum of Natural History', 'science'],
  ['County Historical Society', 'history'],
  ['Lakeside Children’s Museum', 'children'],
  ['Lakeside Arboretum', 'garden'],
  ['Lakeside Maritime Museum', 'maritime'],
  ['Museum of Art & History', 'other'],
  ['Stuart House', 'other'],
  ['Winter Garden Heritage Museum', 'other'],
]) {
  test(`infers ${expectedCategory} for "${name}"`, () => {
    assert.equal(inferCategory({ name, city: 'Winter Garden' }), expectedCategory);
  });
}
